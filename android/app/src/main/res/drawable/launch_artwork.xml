<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/artwork/tanuki-idle.svg at 160 dp, as on LoadingScreen. Android 12 requires a 288 dp canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="432"
    android:viewportHeight="432">
    <group android:translateX="96" android:translateY="96" android:scaleX="1" android:scaleY="1">
        <path android:fillColor="#DBAE7A" android:pathData="M160 196C166 184 168 168 181 158C192 149 206 148 216 149C227 159 230 178 223 194C213 215 184 222 160 212Z" />
        <path android:fillColor="#C89864" android:pathData="M160 204C184 213 210 205 222 186L223 194C213 215 184 222 160 212Z" />
        <path android:fillColor="#8C654B" android:pathData="M184 156C194 149 206 148 216 149C227 159 230 178 223 194Q214 194 212 184Q201 186 199 174Q186 173 184 156Z" />
        <path android:strokeColor="#4B2F24" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M160 196C166 184 168 168 181 158C192 149 206 148 216 149C227 159 230 178 223 194C213 215 184 222 160 212Z" />
        <path android:fillColor="#DBAE7A" android:pathData="M84 138C69 151 61 169 61 185C61 209 88 220 120 220C152 220 179 209 179 185C179 169 171 151 156 138Z" />
        <path android:fillColor="#C89864" android:pathData="M61 188C70 205 94 211 120 211C146 211 170 205 179 188C177 210 150 220 120 220C90 220 63 210 61 188Z" />
        <path android:fillColor="#8C654B" android:pathData="M84 138Q68 152 63.5 170Q82 173 98 166L142 166Q158 173 176.5 170Q172 152 156 138Z" />
        <path android:fillColor="#FFF4DE" android:pathData="M82 186a38 29 0 1 0 76 0a38 29 0 1 0 -76 0Z" />
        <path android:fillColor="#F1DDBC" android:pathData="M84 195C98 212 142 212 156 195C146 221.5 94 221.5 84 195Z" />
        <path android:strokeColor="#4B2F24" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M84 138C69 151 61 169 61 185C61 209 88 220 120 220C152 220 179 209 179 185C179 169 171 151 156 138Z" />
        <path android:strokeColor="#C89864" android:strokeWidth="2.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M117 195L123 201M123 195L117 201" />
        <path android:fillColor="#8C654B" android:strokeColor="#4B2F24" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M76 217C76 210 83 206 91 206C100 206 106 211 106 218C106 223 100 224 91 224C82 224 76 223 76 217ZM164 217C164 210 157 206 149 206C140 206 134 211 134 218C134 223 140 224 149 224C158 224 164 223 164 217Z" />
        <path android:strokeColor="#4B2F24" android:strokeWidth="2.4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M86 219L86 223M95 219L95 223M154 219L154 223M145 219L145 223" />
        <path android:fillColor="#8C654B" android:strokeColor="#4B2F24" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M77 145C66 154 61 166 68 176C74 185 86 189 93 184C100 179 96 170 88 164M163 145C174 154 179 166 172 176C166 185 154 189 147 184C140 179 144 170 152 164" />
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
        <path android:strokeColor="#4B2F24" android:strokeWidth="2.8" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M120 120L120 124M110 125Q115 131 120 124Q125 131 130 125" />
        <path android:fillColor="#4B2F24" android:strokeColor="#4B2F24" android:strokeWidth="2.5" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M114.5 114Q120 111.5 125.5 114Q125 118.5 120 119.5Q115 118.5 114.5 114Z" />
        <path android:fillColor="#9AD46A" android:pathData="M106 55C96 34 111 18 141 19C146 43 131 63 106 55Z" />
        <path android:fillColor="#72BB55" android:pathData="M106 55Q126 41 141 19C146 43 131 63 106 55Z" />
        <path android:strokeColor="#4B2F24" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M106 55C96 34 111 18 141 19C146 43 131 63 106 55Z" />
        <path android:strokeColor="#4B2F24" android:strokeWidth="2.6" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M106 55Q120 45.2 131.5 31.5" />
        <path android:strokeColor="#4B2F24" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M106 55Q103 59 99 60" />
    </group>
</vector>
