<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="28dp"
    android:height="28dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,2.5 Q13,11 21.5,12 Q13,13 12,21.5 Q11,13 2.5,12 Q11,11 12,2.5 Z M20,2 v4 M18,4 h4 M2,20 a2,2 0 1,0 4,0 a2,2 0 1,0 -4,0 Z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
