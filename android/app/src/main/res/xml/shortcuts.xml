<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_new_note"
        android:shortcutId="new_note"
        android:shortcutShortLabel="@string/new_note">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="com.squeakyboards.app.NewNoteShortcutActivity"
            android:targetPackage="com.squeakyboards.app" />
    </shortcut>
</shortcuts>
