import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import { useSettings } from '../../../context/useSettings';
import { getInitials } from '../../../data/format/text';
import { useGetMediaDataUriQuery } from '../../../store/coreApi';
import LogoImage from './LogoImage';
import type { GlyphProps } from '../../../components/Glyph';

export default function BusinessProfileCard() {
  const navigation = useNavigation();
  const { businessName, logoMediaId } = useSettings();
  const { currentData: uri } = useGetMediaDataUriQuery(
    logoMediaId ?? skipToken,
  );
  const initials = getInitials(businessName);
  const glyph: GlyphProps = {
    ...(initials ? { initials } : { icon: 'briefcase' }),
    color: 'inverse',
    shape: 'largeSquare',
  };

  return (
    <Card>
      <Row
        title={businessName || 'Business profile'}
        subtitle={
          businessName
            ? 'Business profile and logo'
            : 'Your name and logo, for invoices'
        }
        accessibilityLabel="Business profile"
        glyph={uri ? undefined : glyph}
        leading={!!uri && <LogoImage uri={uri} />}
        hasChevron
        onPress={() => navigation.navigate('BusinessProfile')}
      />
    </Card>
  );
}
