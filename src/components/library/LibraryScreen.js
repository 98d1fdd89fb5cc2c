/** @import {SortOrder} from '../../reducers/shelf.js' */
import FileUp from 'lucide-react-native/icons/file-up';
import Headphones from 'lucide-react-native/icons/headphones';
import {useDeferredValue, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectApp} from '../../reducers/app.js';
import {selectEpisodeCount} from '../../reducers/shelf.js';
import {useAppSelector} from '../hooks.js';
import {useStrings} from '../strings/index.js';
import {space, useLayout} from '../theme.js';
import {Button} from '../ui/Button.js';
import {EmptyState} from '../ui/EmptyState.js';
import {FailureNotice} from '../ui/Notice.js';
import {EpisodeGrid} from './EpisodeGrid.js';
import {LibraryHeader} from './LibraryHeader.js';
import {ShelfControls} from './ShelfControls.js';

/** @param {import('../navigation/routes.js').ScreenProps<'Library'>} props */
export function LibraryScreen({navigation}) {
  const t = useStrings();
  const {gutter} = useLayout();
  const app = useAppSelector(selectApp);
  const isEmpty = useAppSelector(state => selectEpisodeCount(state) === 0);
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState(/** @type {SortOrder} */ ('newest'));

  // The controls answer at once; the grid follows in a render that the next keystroke can interrupt.
  const grid = {search: useDeferredValue(search), order: useDeferredValue(order)};

  return (
    <View style={styles.screen}>
      <View style={[styles.top, {paddingHorizontal: gutter}]}>
        <LibraryHeader />
        {app.phase === 'running' && app.replacedCorrupt && (
          <FailureNotice failure={{code: 'database-corrupt'}} />
        )}
        {!isEmpty && <ShelfControls search={search} onSearch={setSearch} order={order} onOrder={setOrder} />}
      </View>
      {isEmpty ? (
        <EmptyState glyph={Headphones} title={t.library.emptyTitle} text={t.library.emptyText}>
          <Button
            large
            kind="primary"
            glyph={FileUp}
            label={t.library.importPdf}
            onPress={() => navigation.navigate('NewEpisode')}
          />
        </EmptyState>
      ) : (
        <EpisodeGrid {...grid} onSearch={setSearch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  top: {gap: space.lg, paddingTop: space.xl, paddingBottom: space.md},
});
