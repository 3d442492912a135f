<resources>
    <style name="WidgetButton">
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_ripple</item>
        <item name="android:scaleType">center</item>
    </style>

    <style name="WidgetPageLabel">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:maxLines">1</item>
    </style>

    <style name="WidgetColumn">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:layout_weight">1</item>
        <item name="android:orientation">vertical</item>
    </style>

    <style name="WidgetCell">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:background">@drawable/widget_ripple</item>
    </style>

    <style name="WidgetBoardName">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_marginLeft">@dimen/widget_text_inset</item>
        <item name="android:ellipsize">end</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
    </style>

    <style name="PickerContent">
        <item name="android:layout_width">match_parent</item>
    </style>
</resources>
