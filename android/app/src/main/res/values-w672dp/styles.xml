<resources>
    <style name="PickerContent">
        <item name="android:layout_width">640dp</item>
    </style>
</resources>
