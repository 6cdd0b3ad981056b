<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item android:width="192dp" android:height="192dp" android:gravity="center"
        android:drawable="@mipmap/ic_launcher_foreground" />
</layer-list>
