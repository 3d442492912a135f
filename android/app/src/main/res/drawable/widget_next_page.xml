<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="26dp"
    android:height="26dp"
    android:viewportWidth="26"
    android:viewportHeight="26">
    <path
        android:fillColor="#22FFFFFF"
        android:pathData="M0,13 a13,13 0 1,0 26,0 a13,13 0 1,0 -26,0 Z" />
    <path
        android:pathData="M11.5,9 l4,4 l-4,4"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
