<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="28dp"
    android:height="28dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3,11 a8,8 0 1,0 16,0 a8,8 0 1,0 -16,0 Z M17,17 l4,4 M8.5,8.5 l5,5 M13.5,8.5 l-5,5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
