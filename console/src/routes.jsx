import { createBrowserRouter } from "react-router";
import Shell from "./components/Shell.jsx";
import ActivityPage from "./pages/ActivityPage.jsx";
import BrokenPage from "./pages/BrokenPage.jsx";
import CarPage from "./pages/CarPage.jsx";
import CarsPage from "./pages/CarsPage.jsx";
import ChatPage from "./pages/ChatPage.jsx";
import ChatsPage from "./pages/ChatsPage.jsx";
import CustomerPage from "./pages/CustomerPage.jsx";
import CustomersPage from "./pages/CustomersPage.jsx";
import DemoPage from "./pages/DemoPage.jsx";
import DriverPage from "./pages/DriverPage.jsx";
import DriversPage from "./pages/DriversPage.jsx";
import HomePage from "./pages/HomePage.jsx";
import ImportPage from "./pages/ImportPage.jsx";
import LicensePage from "./pages/LicensePage.jsx";
import LotsPage from "./pages/LotsPage.jsx";
import MarketsPage from "./pages/MarketsPage.jsx";
import MissingPage from "./pages/MissingPage.jsx";
import NewCarPage from "./pages/NewCarPage.jsx";
import NewPromotionPage from "./pages/NewPromotionPage.jsx";
import PromotionPage from "./pages/PromotionPage.jsx";
import PromotionsPage from "./pages/PromotionsPage.jsx";
import PaymentsPage from "./pages/PaymentsPage.jsx";
import QueuesPage from "./pages/QueuesPage.jsx";
import SubscriptionPage from "./pages/SubscriptionPage.jsx";
import SubscriptionsPage from "./pages/SubscriptionsPage.jsx";
import TermsPage from "./pages/TermsPage.jsx";

const PAGES = {
  "/": HomePage,
  "queues/:name": QueuesPage,
  chats: ChatsPage,
  "chats/:id": ChatPage,
  "licenses/:id": LicensePage,
  customers: CustomersPage,
  "customers/:id": CustomerPage,
  subscriptions: SubscriptionsPage,
  "subscriptions/:id": SubscriptionPage,
  drivers: DriversPage,
  "drivers/:id": DriverPage,
  promotions: PromotionsPage,
  "promotions/new": NewPromotionPage,
  "promotions/:id": PromotionPage,
  cars: CarsPage,
  "cars/new": NewCarPage,
  "cars/:id": CarPage,
  import: ImportPage,
  lots: LotsPage,
  markets: MarketsPage,
  payments: PaymentsPage,
  terms: TermsPage,
  activity: ActivityPage,
  demo: DemoPage,
  "*": MissingPage,
};

const children = Object.entries(PAGES).map(([path, Component]) => ({
  path,
  Component,
  ErrorBoundary: BrokenPage,
}));

export const router = createBrowserRouter([{ Component: Shell, children }], {
  basename: "/console",
});
