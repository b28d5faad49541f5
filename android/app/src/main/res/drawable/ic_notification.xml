<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="78"
    android:viewportHeight="78">
    <group android:translateX="-11" android:translateY="-11">
        <path android:fillColor="#FFFFFF" android:pathData="M51.88 14.05A36 36 0 0 1 83.94 62.02L73.57 58.35A25 25 0 0 0 51.31 25.03Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M82.49 65.50A36 36 0 0 1 17.51 65.50L27.44 60.76A25 25 0 0 0 72.56 60.76Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M16.06 62.02A36 36 0 0 1 48.12 14.05L48.69 25.03A25 25 0 0 0 26.43 58.35Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M50 31C55 37 58 43 58 50V64Q58 66 56 66H44Q42 66 42 64V50C42 43 45 37 50 31Z" />
    </group>
</vector>
