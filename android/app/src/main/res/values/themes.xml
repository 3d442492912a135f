<resources>
    <style name="Theme.Squeaky" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/background</item>
    </style>

    <style name="Theme.Squeaky.Launch" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/Theme.Squeaky</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_icon</item>
        <item name="windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
