<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#2563EB</color>
    <color name="page">#F8FAFC</color>
</resources>
