<!-- LIGHT_COLORS in src/theme/tokens.js. -->
<resources>
    <color name="background">#F4F3EF</color>
    <color name="card">#FFFFFF</color>
    <color name="separator">#E9E7E1</color>
    <color name="text">#20242B</color>
    <color name="secondary_text">#59616C</color>
    <color name="accent">#1A55C8</color>
</resources>
