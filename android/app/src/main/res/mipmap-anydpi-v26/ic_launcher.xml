<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/primary" />
  <foreground android:drawable="@drawable/wren" />
  <monochrome android:drawable="@drawable/wren" />
</adaptive-icon>
