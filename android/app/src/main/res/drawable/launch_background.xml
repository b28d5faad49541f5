<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/navy" />
    <item
        android:width="230dp"
        android:height="230dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
