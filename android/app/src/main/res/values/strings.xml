<resources>
  <string name="app_name">Ledgerwren</string>
</resources>