@theme {
  /* In points, so that larger text does not also widen the gutters. */
  --spacing: 4px;

  --radius-card: 14px;
  --radius-sheet: 24px;

  /* Status colour is a 15% wash behind status text, in both themes. */
  --color-success-tint: rgba(34, 197, 94, 0.15);
  --color-warning-tint: rgba(245, 158, 11, 0.15);
  --color-info-tint: rgba(59, 130, 246, 0.15);
  --color-danger-tint: rgba(239, 68, 68, 0.15);

  /* Over the camera, and on the signature pad, nothing follows the theme. */
  --color-scrim: rgba(0, 0, 0, 0.72);
  --color-alarm: #b91c1c;
  --color-paper: #ffffff;
  --color-ink: #0a0a0a;
  --color-pencil: #666666;
}

:root {
  @variant light {
    --color-background: #ffffff;
    --color-card: #ffffff;
    --color-foreground: #0a0a0a;
    --color-muted-foreground: #666666;
    --color-primary: #171717;
    --color-primary-foreground: #fafafa;
    --color-muted: #f5f5f5;
    --color-divider: #e5e5e5;
    --color-outline: #737373;
    --color-success: #166534;
    --color-warning: #92400e;
    --color-info: #1d4ed8;
    --color-danger: #b91c1c;
  }

  @variant dark {
    --color-background: #121212;
    --color-card: #1c1c1c;
    --color-foreground: #fafafa;
    --color-muted-foreground: #999999;
    --color-primary: #f5f5f5;
    --color-primary-foreground: #171717;
    --color-muted: #2a2a2a;
    --color-divider: rgba(255, 255, 255, 0.15);
    --color-outline: #737373;
    --color-success: #22c55e;
    --color-warning: #f59e0b;
    --color-info: #60a5fa;
    --color-danger: #f87171;
  }
}
