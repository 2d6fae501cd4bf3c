<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/primary</item>
    </style>

    <!-- Android 12 and later draw the launcher icon on windowSplashScreenBackground instead of windowBackground. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    </style>

    <style name="ShareTheme" parent="AppTheme">
        <item name="android:windowBackground">@android:color/transparent</item>
        <item name="android:windowIsTranslucent">true</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
    </style>

    <style name="ShareDialog" parent="Theme.AppCompat.DayNight.Dialog.Alert">
        <item name="android:colorBackgroundFloating">@color/surface</item>
        <item name="android:textAllCaps">false</item>
        <item name="colorAccent">@color/primary</item>
        <item name="dialogCornerRadius">24dp</item>
    </style>
</resources>
