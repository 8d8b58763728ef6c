<!-- The paths of src/components/wrenShapes.ts, scaled into an adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="0.62" android:scaleY="0.62">
    <path android:fillColor="#ffffff" android:pathData="M31 60 L19 29 L31 23 L47 50 Z" />
    <path android:fillColor="#ffffff" android:pathData="M29 50 H79 V54 A25 25 0 0 1 29 54 Z" />
    <path android:fillColor="#ffffff" android:pathData="M52 48 A14 14 0 1 1 80 48 A14 14 0 1 1 52 48 Z" />
    <path android:fillColor="#ffffff" android:pathData="M78 42 L93 46 L78 51 Z" />
    <path android:fillColor="#ffffff" android:pathData="M47 76 H50 V88 H47 Z M58 76 H61 V88 H58 Z" />
    <path android:fillColor="#90caf9" android:pathData="M38 55 H63 A14 14 0 0 1 38 55 Z" />
    <path android:fillColor="#1976d2" android:pathData="M67.5 45 A2.5 2.5 0 1 1 72.5 45 A2.5 2.5 0 1 1 67.5 45 Z" />
  </group>
</vector>
