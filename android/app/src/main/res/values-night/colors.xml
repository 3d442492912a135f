<!-- DARK_COLORS in src/theme/tokens.js. -->
<resources>
    <color name="background">#141619</color>
    <color name="card">#212429</color>
    <color name="separator">#31353C</color>
    <color name="text">#F5F3EC</color>
    <color name="secondary_text">#B8C0CA</color>
    <color name="accent">#8FC1FF</color>
</resources>
