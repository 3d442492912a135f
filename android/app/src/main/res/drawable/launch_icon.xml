<!-- The launch screen masks its icon to a 192 dp circle, which holds a 120 dp square. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item
        android:width="120dp"
        android:height="120dp"
        android:drawable="@drawable/launch_mark"
        android:gravity="center" />
</layer-list>
