<!-- Gray, so that it is visible on light and dark boards. -->
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="#55808080">
    <item android:id="@android:id/mask">
        <shape>
            <corners android:radius="10dp" />
            <solid android:color="@android:color/white" />
        </shape>
    </item>
</ripple>
