<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_grid"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:baselineAligned="false"
    android:orientation="horizontal">

    <LinearLayout style="@style/WidgetColumn">
        <FrameLayout android:id="@+id/widget_cell_0_0" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_0_1" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_0_2" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_0_3" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_0_4" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_0_5" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_0_6" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_0_7" style="@style/WidgetCell" />
    </LinearLayout>

    <LinearLayout android:id="@+id/widget_second_column" style="@style/WidgetColumn">
        <FrameLayout android:id="@+id/widget_cell_1_0" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_1_1" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_1_2" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_1_3" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_1_4" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_1_5" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_1_6" style="@style/WidgetCell" />
        <FrameLayout android:id="@+id/widget_cell_1_7" style="@style/WidgetCell" />
    </LinearLayout>
</LinearLayout>
