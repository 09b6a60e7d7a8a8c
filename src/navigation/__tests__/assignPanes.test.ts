import {assignPanes} from '../assignPanes';

const routes: any = {
  Home: {},
  More: {},
  Tickets: {},
  TicketDetail: {besideList: 'Tickets'},
  CustomerDetail: {besideList: 'Customers'},
  Olts: {besideList: 'More'},
  OltForm: {besideList: 'Olts'},
  DocumentViewer: {},
};

test('a screen that is no list takes the full width', () => {
  expect(assignPanes(routes, ['Home'])).toEqual({mainIndex: 0});
});

test('a list alone leaves the main pane empty', () => {
  expect(assignPanes(routes, ['Tickets'])).toEqual({listIndex: 0});
});

test("another area's detail stays beside the list that the user came from", () => {
  expect(
    assignPanes(routes, ['Tickets', 'TicketDetail', 'CustomerDetail']),
  ).toEqual({listIndex: 0, mainIndex: 2});
});

test('a detail that was opened from no list takes the full width', () => {
  expect(assignPanes(routes, ['Home', 'TicketDetail'])).toEqual({mainIndex: 1});
});

test('a full-width screen covers the list beneath it', () => {
  expect(
    assignPanes(routes, ['Tickets', 'TicketDetail', 'DocumentViewer']),
  ).toEqual({mainIndex: 2});
});

test('a nested list opens in the main pane', () => {
  expect(assignPanes(routes, ['More', 'Olts'])).toEqual({
    listIndex: 0,
    mainIndex: 1,
  });
});

test('a nested list moves to the list pane when one of its rows opens', () => {
  expect(assignPanes(routes, ['More', 'Olts', 'OltForm'])).toEqual({
    listIndex: 1,
    mainIndex: 2,
  });
});
