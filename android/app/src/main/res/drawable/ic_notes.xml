<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="28dp"
    android:height="28dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3,6 q3,-2.5 6,0 t6,0 t6,0 M3,12 q3,-2.5 6,0 t6,0 M3,18 q2.5,-2.5 5,0 t5,0 t5,0"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
