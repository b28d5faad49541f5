<resources>
    <color name="navy">#0B2545</color>
    <color name="primary">#1565C0</color>
</resources>
