export { default as DraggableList } from 'react-native-draggable-flatlist';
