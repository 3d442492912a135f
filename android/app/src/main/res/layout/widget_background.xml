<merge xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- The margin hides the surface's antialiased edge under the frame. -->
    <ImageView
        android:id="@+id/widget_surface"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:layout_margin="2dp"
        android:importantForAccessibility="no"
        android:scaleType="fitXY"
        android:src="@drawable/widget_surface" />

    <!-- The margin keeps the pattern's square corners under the rounded frame. -->
    <ImageView
        android:id="@+id/widget_pattern"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:layout_margin="6.5dp"
        android:importantForAccessibility="no"
        android:scaleType="fitXY" />

    <ImageView
        android:id="@+id/widget_frame"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:scaleType="fitXY"
        android:src="@drawable/widget_frame_aluminum_small" />
</merge>
