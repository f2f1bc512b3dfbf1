<resources>
    <color name="navy">#003A60</color>
    <color name="sky_blue">#92DDF6</color>
</resources>
