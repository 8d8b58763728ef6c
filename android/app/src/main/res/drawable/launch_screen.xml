<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/primary" />
  <item android:width="258dp" android:height="258dp" android:drawable="@drawable/wren" android:gravity="center" />
</layer-list>
