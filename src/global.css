@import 'tailwindcss';
@import 'uniwind';

@theme {
  /* Android ignores fontWeight for a loaded font, so each weight is its own family. */
  --font-weight-*: initial;
  --font-regular: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';

  --text-entry: 56px;
  --text-hero: 40px;
  --text-hero--line-height: 46px;
  --text-title: 28px;
  --text-title--line-height: 34px;
  --text-pence: 24px;
  --text-figure: 22px;
  --text-figure--line-height: 28px;
  --text-heading: 17px;
  --text-heading--line-height: 22px;
  --text-body: 15px;
  --text-body--line-height: 20px;
  --text-input: 15px;
  --text-secondary: 13px;
  --text-secondary--line-height: 18px;
  --text-caption: 12px;
  --text-caption--line-height: 16px;

  --radius-sheet: 28px;
  --radius-card: 20px;
  --radius-notice: 16px;
  --radius-tile: 14px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #eff2ef;
      --color-gradient-top: #cfe5da;
      --color-surface: #ffffff;
      --color-surface-muted: #f1f4f2;
      --color-text: #121a17;
      --color-text-muted: #56635d;
      --color-divider: #e3e8e5;
      --color-primary: #121a17;
      --color-on-primary: #ffffff;
      --color-accent: #0b6e55;
      --color-accent-container: #dff1e9;
      --color-warning: #8a5200;
      --color-warning-container: #fdf0d5;
      --color-warning-bar: #d98a06;
      --color-danger: #b42318;
      --color-danger-container: #fde7e4;
      --color-info: #1f5aa8;
      --color-info-container: #e3edfb;
      --color-violet: #6544b8;
      --color-violet-container: #eee8fb;
    }

    @variant dark {
      --color-background: #0c100e;
      --color-gradient-top: #0d1a15;
      --color-surface: #1d2622;
      --color-surface-muted: #29332e;
      --color-text: #ecf1ee;
      --color-text-muted: #9ba9a2;
      --color-divider: #303b36;
      --color-primary: #7be0b6;
      --color-on-primary: #0c100e;
      --color-accent: #7be0b6;
      --color-accent-container: #1a3f32;
      --color-warning: #f5c266;
      --color-warning-container: #392d14;
      --color-warning-bar: #f5c266;
      --color-danger: #ff9188;
      --color-danger-container: #3f1e1b;
      --color-info: #92befa;
      --color-info-container: #1a2c45;
      --color-violet: #c0abf7;
      --color-violet-container: #2c2447;
    }
  }
}
