<?xml version="1.0" encoding="utf-8"?>
<!-- The foreground group of src/assets/artwork/app-icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group android:translateX="56" android:translateY="167" android:scaleX="3.8" android:scaleY="3.8">
        <path android:fillColor="#8C654B" android:strokeColor="#4B2F24" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M63 78C50 64 52 41 66 36C80 32 95 42 99 54ZM177 78C190 64 188 41 174 36C160 32 145 42 141 54Z" />
        <path android:fillColor="#F3D7B0" android:pathData="M70 70C62 61 63 50 70 47C77 45 85 50 88 57ZM170 70C178 61 177 50 170 47C163 45 155 50 152 57Z" />
        <path android:fillColor="#DBAE7A" android:pathData="M120 45C154 45 176 62 183 88Q186 99 195 105Q194 111 188 113Q190 118 194 121Q191 127 184 127C174 144 150 151 120 151C90 151 66 144 56 127Q49 127 46 121Q50 118 52 113Q46 111 45 105Q54 99 57 88C64 62 86 45 120 45Z" />
        <path android:fillColor="#C89864" android:pathData="M56 127C72 139 94 143 120 143C146 143 168 139 184 127C174 144 150 151 120 151C90 151 66 144 56 127Z" />
        <path android:fillColor="#8C654B" android:pathData="M108 106C108 94 99 88 88 91C75 95 63 107 63 120C63 131 73 136 84 134C98 131 108 120 108 106ZM132 106C132 94 141 88 152 91C165 95 177 107 177 120C177 131 167 136 156 134C142 131 132 120 132 106Z" />
        <path android:fillColor="#FFF4DE" android:pathData="M120 106C128 106 133 112 138 119C148 133 138 145 120 145C102 145 92 133 102 119C107 112 112 106 120 106Z" />
        <path android:strokeColor="#4B2F24" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M120 45C154 45 176 62 183 88Q186 99 195 105Q194 111 188 113Q190 118 194 121Q191 127 184 127C174 144 150 151 120 151C90 151 66 144 56 127Q49 127 46 121Q50 118 52 113Q46 111 45 105Q54 99 57 88C64 62 86 45 120 45Z" />
        <path android:fillColor="#F29A88" android:pathData="M69.5 123a8.5 5.5 0 1 0 17 0a8.5 5.5 0 1 0 -17 0Z" />
        <path android:fillColor="#F29A88" android:pathData="M153.5 123a8.5 5.5 0 1 0 17 0a8.5 5.5 0 1 0 -17 0Z" />
        <path android:fillColor="#2F1C16" android:pathData="M87 109a6 7 0 1 0 12 0a6 7 0 1 0 -12 0Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M89.4 106.6a2 2 0 1 0 4 0a2 2 0 1 0 -4 0Z" />
        <path android:fillColor="#2F1C16" android:pathData="M141 109a6 7 0 1 0 12 0a6 7 0 1 0 -12 0Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M143.4 106.6a2 2 0 1 0 4 0a2 2 0 1 0 -4 0Z" />
        <path android:fillColor="#F28B82" android:strokeColor="#4B2F24" android:strokeWidth="2.8" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M113 128C113 141 127 141 127 128Q123 129 120 124Q117 129 113 128Z" />
        <path android:strokeColor="#4B2F24" android:strokeWidth="2.8" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M120 120L120 124M110 125Q115 131 120 124Q125 131 130 125" />
        <path android:fillColor="#4B2F24" android:strokeColor="#4B2F24" android:strokeWidth="2.5" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M114.5 114Q120 111.5 125.5 114Q125 118.5 120 119.5Q115 118.5 114.5 114Z" />
        <path android:fillColor="#9AD46A" android:pathData="M106 55C96 34 111 18 141 19C146 43 131 63 106 55Z" />
        <path android:fillColor="#72BB55" android:pathData="M106 55Q126 41 141 19C146 43 131 63 106 55Z" />
        <path android:strokeColor="#4B2F24" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M106 55C96 34 111 18 141 19C146 43 131 63 106 55Z" />
        <path android:strokeColor="#4B2F24" android:strokeWidth="2.6" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M106 55Q120 45.2 131.5 31.5" />
        <path android:strokeColor="#4B2F24" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M106 55Q103 59 99 60" />
        <path android:fillColor="#8C654B" android:strokeColor="#4B2F24" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M72 149C72 142 79 139 86 140C94 141 99 145 98 152C97 158 91 160 84 159C77 158 72 156 72 149ZM168 149C168 142 161 139 154 140C146 141 141 145 142 152C143 158 149 160 156 159C163 158 168 156 168 149Z" />
        <path android:strokeColor="#4B2F24" android:strokeWidth="2.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M81 153L80.5 158M89 154L88.5 159M159 153L159.5 158M151 154L151.5 159" />
    </group>
</vector>
