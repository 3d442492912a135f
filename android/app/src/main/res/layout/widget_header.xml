<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_header"
    android:layout_width="match_parent"
    android:layout_height="@dimen/widget_header_height"
    android:baselineAligned="false"
    android:orientation="horizontal">

    <FrameLayout
        android:id="@+id/widget_title"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1"
        android:background="@drawable/widget_ripple">

        <ImageView
            android:id="@+id/widget_title_text"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_gravity="center_vertical"
            android:importantForAccessibility="no" />
    </FrameLayout>

    <LinearLayout
        android:id="@+id/widget_arrows"
        android:layout_width="wrap_content"
        android:layout_height="match_parent"
        android:orientation="horizontal">

        <ImageButton
            android:id="@+id/widget_previous_page"
            style="@style/WidgetButton"
            android:layout_width="@dimen/widget_arrow_width"
            android:contentDescription="@string/previous_page"
            android:src="@drawable/widget_previous_page" />

        <TextView
            android:id="@+id/widget_page_label"
            style="@style/WidgetPageLabel"
            android:layout_height="match_parent"
            android:gravity="center"
            android:textSize="12dp" />

        <ImageButton
            android:id="@+id/widget_next_page"
            style="@style/WidgetButton"
            android:layout_width="@dimen/widget_arrow_width"
            android:contentDescription="@string/next_page"
            android:src="@drawable/widget_next_page" />
    </LinearLayout>

    <ImageButton
        android:id="@+id/widget_new_note"
        style="@style/WidgetButton"
        android:layout_width="@dimen/widget_new_note_width"
        android:contentDescription="@string/new_note"
        android:src="@drawable/widget_new_note" />
</LinearLayout>
