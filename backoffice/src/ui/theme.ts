import type { RaThemeOptions } from 'react-admin';

const LIGHT_COLORS = {
  canvas: '#F7F5F1',
  surface: '#FFFFFF',
  sunken: '#EEEBE5',
  ink: '#172226',
  muted: '#556166',
  brand: '#0B5563',
  brandTint: '#E0F0F2',
  onBrand: '#FFFFFF',
  urgent: '#9A3D0B',
  urgentTint: '#FDEBDD',
  saving: '#17643A',
  savingTint: '#E1F3E7',
  danger: '#B3202C',
  dangerTint: '#FCE8E9',
  outline: '#758085',
  hairline: '#E2DED6',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  canvas: '#101517',
  surface: '#1A2124',
  sunken: '#252E32',
  ink: '#F1F3F2',
  muted: '#A7B2B6',
  brand: '#6CC9D6',
  brandTint: '#14373E',
  onBrand: '#06262C',
  urgent: '#FFB584',
  urgentTint: '#3E2413',
  saving: '#82D6A4',
  savingTint: '#153424',
  danger: '#FF9C9C',
  dangerTint: '#421B1E',
  outline: '#7C898E',
  hairline: '#303A3F',
};

function createThemeOptions(mode: 'light' | 'dark', colors: typeof LIGHT_COLORS): RaThemeOptions {
  const focusRing = { outline: `2px solid ${colors.brand}`, outlineOffset: 2 };
  return {
    // The `light` shade of each colour is its tint, in both modes.
    palette: {
      mode,
      primary: { main: colors.brand, light: colors.brandTint, contrastText: colors.onBrand },
      warning: { main: colors.urgent, light: colors.urgentTint },
      success: { main: colors.saving, light: colors.savingTint },
      error: { main: colors.danger, light: colors.dangerTint },
      background: { default: colors.canvas, paper: colors.surface },
      text: { primary: colors.ink, secondary: colors.muted },
      action: { selected: colors.sunken },
      divider: colors.hairline,
    },
    shape: { borderRadius: 12 },
    typography: {
      fontFamily: '"Inter Variable", system-ui, sans-serif',
      h1: { fontSize: '1.5rem', lineHeight: 1.25, fontWeight: 700, letterSpacing: '-0.01em' },
      h2: { fontSize: '1.125rem', lineHeight: 1.33, fontWeight: 600 },
      h3: { fontSize: '1rem', lineHeight: 1.5, fontWeight: 600 },
      caption: { fontWeight: 500 },
      button: { fontWeight: 600, textTransform: 'none' },
    },
    components: {
      MuiCssBaseline: {
        styleOverrides: {
          // Keeps a focused field clear of a form's sticky buttons.
          'section :is(input, textarea, button, [role=combobox])': { scrollMarginBottom: 160 },
          'a:focus-visible': focusRing,
          '.lucide': { width: 20, height: 20, flex: 'none' },
        },
      },
      MuiButtonBase: {
        defaultProps: { disableRipple: true },
        styleOverrides: { root: { '&.Mui-focusVisible': focusRing, '&:active': { opacity: 0.7 } } },
      },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: {
          sizeMedium: { minHeight: 44, paddingInline: 16 },
          sizeSmall: { minHeight: 36, paddingInline: 10 },
        },
      },
      MuiCard: { defaultProps: { variant: 'outlined' }, styleOverrides: { root: { borderRadius: 16 } } },
      MuiDialog: {
        defaultProps: { fullWidth: true },
        styleOverrides: { paper: { borderRadius: 24, backgroundImage: 'none' } },
      },
      MuiLink: { defaultProps: { underline: 'hover' }, styleOverrides: { root: { fontWeight: 600 } } },
      MuiSwitch: { styleOverrides: { switchBase: { color: colors.outline } } },
      RaNotification: { defaultProps: { anchorOrigin: { vertical: 'bottom', horizontal: 'right' } } },
      MuiStack: { defaultProps: { useFlexGap: true } },
      MuiTextField: { defaultProps: { variant: 'outlined', fullWidth: true, size: 'small' } },
      MuiAutocomplete: { defaultProps: { fullWidth: true } },
      MuiOutlinedInput: {
        styleOverrides: { root: { backgroundColor: colors.surface }, notchedOutline: { borderColor: colors.outline } },
      },
      MuiTableCell: {
        styleOverrides: {
          root: { padding: '12px 16px', borderColor: colors.hairline },
          head: { color: colors.muted, fontSize: '0.8125rem', whiteSpace: 'nowrap' },
          alignRight: { fontVariantNumeric: 'tabular-nums' },
        },
      },
    },
  };
}

export const LIGHT_THEME = createThemeOptions('light', LIGHT_COLORS);
export const DARK_THEME = createThemeOptions('dark', DARK_COLORS);
