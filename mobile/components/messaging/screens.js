import ConversationScreen from './chat/ConversationScreen';
import MessagesScreen from './MessagesScreen';
import AnswerRequestScreen from './requests/AnswerRequestScreen';
import MyRequestScreen from './requests/MyRequestScreen';
import MyRequestsScreen from './requests/MyRequestsScreen';
import OfferDetailScreen from './requests/OfferDetailScreen';
import OpenRequestsScreen from './requests/OpenRequestsScreen';
import RequestParkingScreen from './requests/RequestParkingScreen';

export default [
  { name: 'Messages', path: 'messages', tab: 'message-text-outline', component: MessagesScreen },
  { name: 'MyRequests', path: 'requests', component: MyRequestsScreen },
  { name: 'MyRequest', path: 'requests/:requestId', component: MyRequestScreen },
  { name: 'OpenRequests', path: 'open-requests', component: OpenRequestsScreen },
  { name: 'AnswerRequest', path: 'open-requests/:requestId', component: AnswerRequestScreen },
  { name: 'Conversation', path: 'conversations/:conversationId', component: ConversationScreen },
  { name: 'OfferDetail', path: 'offers/:offerId', component: OfferDetailScreen },
  { name: 'RequestParking', path: 'request-parking', component: RequestParkingScreen },
];
