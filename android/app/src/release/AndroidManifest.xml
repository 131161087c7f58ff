<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- ML Kit also declares INTERNET, to send diagnostics. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
