import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

type SvgByCountryCode = Record<string, string | undefined>;

// The package's `require` export is one module. Its `import` export evaluates one for each flag.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const SVG_BY_COUNTRY_CODE = require('country-flag-icons/string/1x1') as SvgByCountryCode;

type CountryFlagProps = { countryCode: string; size?: number };

export const CountryFlag = memo(function CountryFlag({
  countryCode,
  size = 32,
}: CountryFlagProps): ReactElement {
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full bg-divider"
      style={{ width: size, height: size }}
    >
      <SvgXml xml={SVG_BY_COUNTRY_CODE[countryCode] ?? null} width={size} height={size} />
      {/* The outline separates a white flag from a white card. */}
      <View className="absolute inset-0 rounded-full border border-black/10" />
    </View>
  );
});
