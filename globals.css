@import "tailwindcss" source(none);
@import "uniwind";

@source "./components";
@source "./device";
@source "./dev/**/*.tsx";

@theme {
  /* Spacing is fixed while type is in rem, so larger text does not also widen the gutters. */
  --spacing: 4px;
  --radius-xl: 12px;
  --radius-2xl: 16px;
  --radius-3xl: 24px;
  --font-serif: "NotoSerifJP";
  --font-handwriting: "KleeOne";
  --font-handwriting-japanese: "KleeOneJapanese";
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f5efe2;
      --color-card: #fffdf7;
      --color-muted: #eee6d4;
      --color-border: #e2d9c6;
      --color-input: #958974;
      --color-foreground: #352f28;
      --color-muted-foreground: #6e6455;
      --color-primary: #a8483a;
      --color-primary-foreground: #fffdf7;
      --color-destructive: #a3322b;
      --color-backdrop: #2a241c73;

      --color-paper-grid: #fcf9f0;
      --color-paper-grid-line: #dfe4da;
      --color-paper-kraft: #c9a577;
      --color-paper-plain: #fffdf7;
      --color-item: #fffefa;
      --color-item-muted: #f1e9d8;
      --color-item-foreground: #352f28;
      --color-note-yellow: #f8e7a1;
      --color-note-pink: #f6d0d0;
      --color-note-green: #d3e4c1;
      --color-note-blue: #cde0ec;

      --color-spring: #dda3ab;
      --color-summer: #89ae84;
      --color-autumn: #d39c55;
      --color-winter: #8ea3c4;
      --color-moon-lit: #f1dfa9;
      --color-moon-unlit: #454a68;
    }

    @variant dark {
      --color-background: #2a2e43;
      --color-card: #363b54;
      --color-muted: #3f4460;
      --color-border: #484d69;
      --color-input: #8488a3;
      --color-foreground: #ece7d8;
      --color-muted-foreground: #b0b3c7;
      --color-primary: #e6c98a;
      --color-primary-foreground: #2a2e43;
      --color-destructive: #f5aea4;
      --color-backdrop: #10121ea6;

      --color-paper-grid: #3b405a;
      --color-paper-grid-line: #4a506d;
      --color-paper-kraft: #6b5a4c;
      --color-paper-plain: #3d425c;
      --color-item: #efeadc;
      --color-item-muted: #ddd5c2;
      --color-item-foreground: #352f28;
      --color-note-yellow: #e6d592;
      --color-note-pink: #e3bfc1;
      --color-note-green: #c0d2b2;
      --color-note-blue: #b9cddd;

      --color-spring: #c9969f;
      --color-summer: #81a581;
      --color-autumn: #c29560;
      --color-winter: #8499bf;
      --color-moon-lit: #f3e4b7;
      --color-moon-unlit: #252940;
    }
  }
}

@theme static {
  /* On Android, gestures pass through a view with no background. This one is too faint to see. */
  --color-touch-blocker: #00000001;
  --color-sky-zenith: #0f1226;
  --color-sky-horizon: #272b4f;
  --color-star: #f6f0dc;
  --color-cover-ochre: #b9926a;
  --color-cover-sage: #7e9585;
  --color-cover-wisteria: #8a8cad;
  --color-cover-brick: #b4776a;
  --color-cover-mist: #7c9bab;
  --color-cover-plum: #9c7a8c;
}
