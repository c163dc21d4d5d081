import MessagesScreen from './MessagesScreen';

export default [
  { name: 'Messages', path: 'messages', tab: 'message-text-outline', component: MessagesScreen },
];
