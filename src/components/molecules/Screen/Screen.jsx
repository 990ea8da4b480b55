import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../../../theme';
import { useScrollToFocusedInput } from '../../../utils/useScrollToFocusedInput';
import { DetailHeader } from '../DetailHeader/DetailHeader';
import { OfflineBanner } from '../OfflineBanner/OfflineBanner';
import { RefreshControl } from '../RefreshControl/RefreshControl';
import { useSetToastClearance } from '../ToastHost/clearance';
import { useStyles } from './styles';

/**
 * The layout of every screen: header, Offline banner, `toolbar`, content and a fixed `footer` that
 * stays above the keyboard. A tab screen omits `title`, since its navigator draws the header and
 * the tab bar. Pass `isScrollable={false}` when the content is a PagedList.
 */
export function Screen({
  title,
  headerAccessory,
  updatedAt,
  toolbar,
  footer,
  onRefresh,
  isScrollable = true,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = title ? insets.bottom : 0;
  const scrollViewRef = useRef(null);
  useScrollToFocusedInput(() => scrollViewRef.current);
  const [footerHeight, setFooterHeight] = useState(0);
  useSetToastClearance((footer ? footerHeight : 0) + (title ? 0 : sizes.tabBar));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {title && <DetailHeader title={title} accessory={headerAccessory} />}
      <OfflineBanner updatedAt={updatedAt} />
      {toolbar}
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl onRefresh={onRefresh} />}
          contentContainerStyle={!footer && { paddingBottom: bottomInset }}
        >
          <View style={styles.content}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, !footer && { paddingBottom: bottomInset }]}>
          {children}
        </View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View
            style={styles.footerContent}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

Screen.propTypes = {
  title: PropTypes.string,
  headerAccessory: PropTypes.node,
  updatedAt: PropTypes.number,
  toolbar: PropTypes.node,
  footer: PropTypes.node,
  onRefresh: PropTypes.func,
  isScrollable: PropTypes.bool,
  children: PropTypes.node,
};
