<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/artwork/notification-icon.svg, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="31" android:translateY="30" android:scaleX="2" android:scaleY="2">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M5.2 17.4C1.8 9.2 9 2.2 21 2.5C22.2 14.2 15.6 21.8 6.8 18.9L4.2 21.6C3.2 22.5 1.9 21.2 2.8 20.2ZM7.2 16.2C6.7 16.9 7.4 17.6 8.1 17.1Q12.8 13.2 16.2 7.6Q11.2 11.4 7.2 16.2Z" />
    </group>
</vector>
