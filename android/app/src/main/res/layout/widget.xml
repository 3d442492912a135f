<!-- A launcher applies its own corner radius unless this view clips to its outline. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_surface"
    android:backgroundTint="@android:color/transparent"
    android:clipToOutline="true"
    android:layoutDirection="ltr">

    <include layout="@layout/widget_background" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:orientation="vertical"
        android:paddingBottom="@dimen/widget_padding"
        android:paddingLeft="@dimen/widget_padding_left"
        android:paddingRight="@dimen/widget_padding"
        android:paddingTop="@dimen/widget_padding">

        <include layout="@layout/widget_header" />

        <FrameLayout
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1">

            <include layout="@layout/widget_grid" />

            <FrameLayout
                android:id="@+id/widget_message_container"
                android:layout_width="match_parent"
                android:layout_height="match_parent" />
        </FrameLayout>

        <TextView
            android:id="@+id/widget_footer_page_label"
            style="@style/WidgetPageLabel"
            android:layout_height="@dimen/widget_footer_height"
            android:layout_gravity="right"
            android:layout_marginRight="8dp"
            android:gravity="right"
            android:textSize="10dp" />
    </LinearLayout>
</FrameLayout>
