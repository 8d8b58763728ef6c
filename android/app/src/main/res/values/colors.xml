<resources>
  <color name="primary">#1976D2</color>
</resources>
