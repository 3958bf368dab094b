// The views that need Reanimated and Gesture Handler. The web version loads them as one chunk.
export { MessageList } from "../../components/chat/MessageList";
export { ZoomGallery } from "../../components/media/ZoomGallery";
