import type { BottomSheetBackdropProps, BottomSheetBackgroundProps, BottomSheetHandleProps } from '@gorhom/bottom-sheet'
import { BottomSheetBackdrop, BottomSheetHandle, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import type { PropsWithChildren, ReactNode } from 'react'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAndroidBack } from '@/lib/use-android-back'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import { IconButton } from './IconButton'
import { IsInsideSheetContext } from './sheet-context'
import { registerOpenSheet } from './sheet-store'
import { Text } from './Text'

const FULL_HEIGHT_SNAP_POINTS = ['92%']

const useStyles = createThemedStyles(colors => ({
  background: { borderRadius: RADIUS.xl, backgroundColor: colors.surface },
  handle: { backgroundColor: colors.controlBackground },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  fill: { flex: 1 },
}))

export interface SheetProps {
  title: string
  isOpen: boolean
  onClose: () => void
  /** The content fills the sheet and scrolls itself. By default the sheet fits and scrolls its content. */
  isFullHeight?: boolean
  /** Dragging the content does not move the sheet, as a wheel picker or a plain scroll view requires. */
  hasOwnGestures?: boolean
}

// The library's backdrop, background and handle have English screen-reader labels, so these three are not accessible.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
}

function Background({ style, pointerEvents }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, { pointerEvents }]} />
}

function Handle(props: BottomSheetHandleProps): ReactNode {
  return <BottomSheetHandle {...props} accessible={false} />
}

/** A component of its own, so that it reads the insets of the window and not those of the tab that opened it. */
function SheetContent({ title, isOpen, isFullHeight, onClose, children }: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const closeSheet = useEffectEvent(onClose)

  useEffect(() => isOpen ? registerOpenSheet(() => closeSheet()) : undefined, [isOpen])

  const content = (
    <IsInsideSheetContext value>
      <View style={styles.header}>
        <Text role="heading" font="semibold" style={styles.fill}>{title}</Text>
        <IconButton icon={X} label={t('close')} onPress={onClose} />
      </View>
      {children}
    </IsInsideSheetContext>
  )
  if (isFullHeight) {
    return <View style={[styles.fill, { paddingBottom: bottom }]}>{content}</View>
  }
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}>
      {content}
    </BottomSheetScrollView>
  )
}

export function Sheet({ isOpen, hasOwnGestures, ...contentProps }: PropsWithChildren<SheetProps>): ReactNode {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const modalRef = useRef<BottomSheetModal>(null)

  useEffect(() => {
    if (!isOpen) {
      return
    }
    const modal = modalRef.current
    Keyboard.dismiss()
    modal?.present()
    return () => modal?.close()
  }, [isOpen])

  useAndroidBack(contentProps.onClose, { isEnabled: isOpen })

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={top}
      enableContentPanningGesture={!hasOwnGestures}
      enableDynamicSizing={!contentProps.isFullHeight}
      snapPoints={contentProps.isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      keyboardBehavior={contentProps.isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={isOpen ? contentProps.onClose : undefined}
    >
      <SheetContent {...contentProps} isOpen={isOpen} />
    </BottomSheetModal>
  )
}
