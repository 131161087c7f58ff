import { FlatList, View } from 'react-native';
import { getPhotoPins } from '../../modules/projects/paletteGroups';
import { PinnedPhoto } from './PinnedPhoto';

/** The project's photos with their pins, one per page. `frame` is `{width, height}`. */
export function PhotoPager({ photos, groups, frame }) {
  return (
    <View style={frame}>
      <FlatList
        // After a resize the scroll offset would lie between two pages.
        key={frame.width}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        extraData={groups}
        // Only the neighbors of the visible photo are decoded.
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: frame.width, offset: index * frame.width })}
        renderItem={({ item, index }) => (
          <PinnedPhoto
            photo={item}
            number={index + 1}
            photoCount={photos.length}
            pins={getPhotoPins(groups, item.id)}
            frame={frame}
          />
        )}
      />
    </View>
  );
}
