import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { LockedScreen, NotFoundScreen } from '@/components/ui/message-screen';
import { goBack } from '@/components/ui/navigation';
import { HeaderBar, Screen } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useBankText, type BankText } from '@/content/bank-loader';
import { findKnowledgeItem, findProblem, listTopicProblems } from '@/content/catalog';
import { useAppSelector } from '@/hooks/use-store';
import { getSourceId, type Entry } from '@/rules/content';
import { getScope, isUsable } from '@/rules/products';
import { selectActiveSession, selectUnlockedScopes } from '@/store/selectors';
import { selectSealedIds } from '@/store/study-selectors';
import { listFigureIds } from '@/typesetting/rich-text';
import { clampZoom, ZoomableFigure } from './zoomable-figure';

const ZOOM_STEP = 1.5;

function listFigureOwners(figureId: string, bankText: BankText): Entry[] {
  const sourceId = getSourceId(figureId);
  const passage = findProblem(sourceId);
  if (passage?.kind === 'passage')
    return figureId in bankText.getPassageBody(passage).figures ? [passage] : [];
  const item = findKnowledgeItem(sourceId);
  if (!item) return [];
  const questions = listTopicProblems(item.id).filter(
    (problem) => problem.kind === 'question' && bankText.getQuestionBody(problem).figureId === figureId,
  );
  return listFigureIds(bankText.getTopicBody(item.id).overview).includes(figureId)
    ? [item, ...questions]
    : questions;
}

function DiagramViewer({ figureIds }: { figureIds: string[] }) {
  const bankText = useBankText();
  const { width, height } = useWindowDimensions();
  // `default` follows the device's rotation lock, which `all` ignores on Android.
  const [orientation, setOrientation] = useState<'default' | 'landscape' | 'portrait_up'>('default');
  const [figureIndex, setFigureIndex] = useState(0);
  const [zoom, setZoom] = useState(1);
  return (
    <Screen>
      <Stack.Screen options={{ orientation }} />
      <HeaderBar>
        <IconButton icon="close" label={COMMON_TEXT.close} onPress={goBack} />
        <Row fill>
          {figureIds.length > 1 && (
            <Chip
              label={QUIZ_TEXT.diagram.nextFigure}
              onPress={() => setFigureIndex((figureIndex + 1) % figureIds.length)}
            />
          )}
        </Row>
        <IconButton
          icon="remove"
          label={QUIZ_TEXT.diagram.zoomOut}
          onPress={() => setZoom(clampZoom(zoom / ZOOM_STEP))}
        />
        <IconButton
          icon="add"
          label={QUIZ_TEXT.diagram.zoomIn}
          onPress={() => setZoom(clampZoom(zoom * ZOOM_STEP))}
        />
        {Platform.OS !== 'web' && (
          <IconButton
            icon="phone-landscape-outline"
            label={QUIZ_TEXT.diagram.rotate}
            onPress={() => setOrientation(width < height ? 'landscape' : 'portrait_up')}
          />
        )}
      </HeaderBar>
      <ZoomableFigure
        figure={bankText.getFigure(figureIds[figureIndex])}
        zoom={zoom}
        onZoomChange={setZoom}
      />
    </Screen>
  );
}

export function DiagramScreen() {
  const bankText = useBankText();
  const figureIds = String(useLocalSearchParams().figureId).split(',');
  const scopes = useAppSelector(selectUnlockedScopes);
  const sealedIds = useAppSelector(selectSealedIds);
  const sessionIds = useAppSelector((state) => selectActiveSession(state)?.plan.problemIds);
  const ownerLists = figureIds.map((figureId) =>
    listFigureOwners(figureId, bankText).filter(({ id }) => !sealedIds.has(id) || sessionIds?.includes(id)),
  );
  if (ownerLists.some((owners) => owners.length === 0)) return <NotFoundScreen />;
  const lockedOwners = ownerLists.find((owners) => !owners.some((owner) => isUsable(owner, scopes)));
  return lockedOwners ? (
    <LockedScreen scope={getScope(lockedOwners[0])} />
  ) : (
    <DiagramViewer figureIds={figureIds} />
  );
}
