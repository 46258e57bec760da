<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The paths of src/assets/logo.json, on its 88 x 88 grid. The hands are converted from a
         stroke to an outline, so that fillType="evenOdd" subtracts them and the handle from the
         door. One-colour icons require that transparency. -->
    <string name="logo_door_path" translatable="false">M23 73V39a21 21 0 0 1 42 0v34z M41.5 27a2.5 2.5 0 0 1 5 0V40A2.5 2.5 0 0 1 45.358 42.099L36.858 47.599A2.5 2.5 0 0 1 34.142 43.401L41.5 38.64z M53.3 57.5a3.2 3.2 0 1 0 6.4 0a3.2 3.2 0 1 0 -6.4 0z</string>
    <string name="logo_background_path" translatable="false">M22 0H66A22 22 0 0 1 88 22V66A22 22 0 0 1 66 88H22A22 22 0 0 1 0 66V22A22 22 0 0 1 22 0z</string>
</resources>
