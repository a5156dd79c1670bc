import { DARK_COLORS, LIGHT_COLORS } from '@aste/domain/colors';
import type { RaThemeOptions } from 'react-admin';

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
