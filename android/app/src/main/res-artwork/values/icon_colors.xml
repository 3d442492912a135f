<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ic_launcher_classic_background">#E9E7E1</color>
    <color name="ic_launcher_chalkboard_background">#17211E</color>
    <color name="ic_launcher_gilded_background">#0F0D0C</color>
    <color name="ic_launcher_ocean_background">#BFE2E8</color>
    <color name="ic_launcher_snow_background">#D9E4F4</color>
    <color name="ic_launcher_neon_background">#090714</color>
</resources>
