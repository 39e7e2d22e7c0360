import { ImportGuide } from '../../components/garage/ImportGuide';
import { ImportPreview } from '../../components/garage/ImportPreview';
import { ImportSettings } from '../../components/garage/ImportSettings';
import {
  Banner,
  Button,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  useToast,
} from '../../components/ui';
import { useModImport } from '../../hooks/garage/useModImport';
import type { RootStackScreenProps } from '../../navigation/types';
import { GARAGE_ERROR_MESSAGES } from '../../services/errorMessages/garage';
import { saveGarageRecords } from '../../store/garage/garageEdits';
import { useAppDispatch } from '../../store/hooks';
import { formatCount } from '../../utils/text';

export function ModImportScreen({ navigation, route }: RootStackScreenProps<'ModImport'>) {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { preview, fileError, isReading, options, setOptions, chooseFile } = useModImport(
    route.params.carId,
  );

  if (!preview) {
    return (
      <Screen
        footer={
          <>
            {fileError ? <Banner tone="danger" message={fileError} /> : null}
            <Button
              icon="folder-open-outline"
              label="Choose file"
              isLoading={isReading}
              onPress={chooseFile}
            />
          </>
        }
      >
        <ScreenHeader title="Import mods" />
        <ScrollContent>
          <ImportGuide />
        </ScrollContent>
      </Screen>
    );
  }

  const { fileName, result, plan, exceedsModLimit } = preview;
  const newCount = plan.newMods.length;

  function addMods(): void {
    dispatch(saveGarageRecords('mods', plan.newMods));
    showToast(`Added ${formatCount(newCount, 'mod')} to the log.`);
    navigation.popTo('CarDetail', route.params);
  }

  return (
    <Screen
      footer={
        <>
          {exceedsModLimit && (
            <Banner tone="danger" message={GARAGE_ERROR_MESSAGES.mod_limit_reached} />
          )}
          <Button
            label={newCount > 0 ? `Add ${formatCount(newCount, 'mod')}` : 'Nothing to add'}
            disabled={newCount === 0 || exceedsModLimit}
            onPress={addMods}
          />
        </>
      }
    >
      <ScreenHeader title="Import mods" />
      <ImportPreview
        plan={plan}
        errors={result.errors}
        header={
          <>
            <RowGroup>
              <ListRow
                icon="document-text"
                title={fileName}
                subtitle={formatCount(result.mods.length + result.errors.length, 'row')}
                trailing={
                  <Button
                    variant="link"
                    isCompact
                    label="Change"
                    aria-label="Change file"
                    isLoading={isReading}
                    onPress={chooseFile}
                  />
                }
              />
            </RowGroup>
            <ImportSettings result={result} options={options} onChange={setOptions} />
          </>
        }
      />
    </Screen>
  );
}
