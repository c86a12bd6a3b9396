import { useEffect } from "react";
import BrowseHeader from "../../components/catalog/BrowseHeader";
import CarCard from "../../components/catalog/CarCard";
import CarGrid from "../../components/catalog/CarGrid";
import ComingSoon from "../../components/catalog/ComingSoon";
import FilterBar from "../../components/catalog/FilterBar";
import LotFinder from "../../components/catalog/LotFinder";
import ResultBar from "../../components/catalog/ResultBar";
import SearchBar from "../../components/catalog/SearchBar";
import EachWidth from "../../components/EachWidth";
import EmptyState from "../../components/EmptyState";
import ErrorState from "../../components/ErrorState";
import LoadingState from "../../components/LoadingState";
import Screen from "../../components/Screen";
import { useDialog } from "../../context/DialogContext";
import { useBrowse } from "../../hooks/catalog/browse";
import { useSaveToggle } from "../../hooks/catalog/savedVehicles";
import { useWaitlist } from "../../hooks/catalog/waitlist";
import useRevealRows from "../../hooks/device/useRevealRows";
import useTabScroll from "../../hooks/device/useTabScroll";
import { useHasDriverOffers } from "../../hooks/driver-link/offers";
import { useSettings } from "../../hooks/settings";
import { goTo } from "../../routing/navigate";
import { carsInTitle } from "../../routing/titles";
import { hasFilters, NO_FILTERS } from "../../utils/browseFilters";
import BrowseBanners from "./BrowseBanners";

const OFFERS_PROMPT = {
  icon: "pricetag-outline",
  title: "Drive for a ride-hailing app?",
  message: "Link your driver account to see the lower monthly prices that only drivers get.",
  confirmLabel: "Link my account",
  cancelLabel: "Not now",
};

const changeMarket = () => goTo("Market");

function Waitlist({ market }) {
  const { entries, join, leave } = useWaitlist();
  const entry = entries.find(({ marketId }) => marketId === market.id);
  return (
    <ComingSoon
      market={market}
      waiting={Boolean(entry)}
      onToggle={() => (entry ? leave(entry) : join({ marketId: market.id }))}
      onChangeMarket={changeMarket}
    />
  );
}

function NoCars({ onClear }) {
  return onClear ? (
    <EmptyState
      icon="funnel-outline"
      title="No cars match"
      message="Try other words, or fewer filters."
      action={{ label: "Clear filters", onPress: onClear }}
    />
  ) : (
    <EmptyState
      icon="car-sport-outline"
      title="No cars in your area yet"
      message="Cars come back all the time, so look again soon."
      action={{ label: "Choose another city", variant: "quiet", onPress: changeMarket }}
    />
  );
}

function Lots({ query, ...props }) {
  if (query.data)
    return (
      <EachWidth>
        <LotFinder lots={query.data} {...props} />
      </EachWidth>
    );
  return query.isError ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <LoadingState label="Loading lots" />
  );
}

function Results({ browse: { user, market, filters, onMap, cars, lots }, onChange }) {
  const dialog = useDialog();
  const { savedIds, toggleSave } = useSaveToggle();
  const hasOffers = useHasDriverOffers();
  const grid = useTabScroll();
  const handleHeaderLayout = useRevealRows(grid, filters.lotId, Boolean(cars.data));
  const clear = hasFilters(filters) ? () => onChange(NO_FILTERS) : undefined;

  async function handleWantOffers() {
    if (await dialog.confirm(OFFERS_PROMPT)) goTo("Offers");
  }

  return (
    <CarGrid
      ref={grid}
      query={cars}
      onHeaderLayout={handleHeaderLayout}
      renderCar={(vehicle, style) => (
        <CarCard
          vehicle={vehicle}
          saved={savedIds.has(vehicle.id)}
          onToggleSave={toggleSave}
          style={style}
        />
      )}
      empty={<NoCars onClear={clear} />}
      header={
        <>
          <BrowseBanners market={market} />
          <FilterBar
            filters={filters}
            lotName={lots.data?.find(({ id }) => id === filters.lotId)?.name}
            driverLinked={user?.driverLinked}
            onChange={onChange}
            onWantOffers={hasOffers ? handleWantOffers : undefined}
          />
          <ResultBar
            total={cars.data?.total}
            sort={filters.sort}
            onMap={onMap}
            onChange={onChange}
            onClear={clear}
          />
          {onMap && (
            <Lots query={lots} selectedId={filters.lotId} onSelect={(lot) => onChange({ lot })} />
          )}
        </>
      }
    />
  );
}

export default function BrowseScreen({ navigation, route: { params = {} } }) {
  const browse = useBrowse(params, navigation);
  const { marketId, market, noMarket, user, filters } = browse;
  const usualLimitCents = useSettings()?.approvalLimitCents;
  const comingSoon = market?.status === "coming_soon";
  const change = (changes) => navigation.setParams(changes);

  useEffect(() => {
    if (market) navigation.setOptions({ title: carsInTitle(market) });
  }, [market, navigation]);

  const search = !noMarket && !comingSoon && (
    <SearchBar filters={filters} usualLimitCents={usualLimitCents} onChange={change} />
  );
  const header = (
    <EachWidth>
      <BrowseHeader
        search={search}
        place={market?.name ?? "your city"}
        user={user}
        onChangeMarket={changeMarket}
        onOpenSaved={() => goTo("Saved")}
        onOpenAccount={() => goTo(user ? "Profile" : "SignIn")}
      />
    </EachWidth>
  );

  if (noMarket) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="location-outline"
          title="Where will you drive?"
          message="Cars and prices differ from city to city."
          action={{ label: "Choose your city", onPress: changeMarket }}
        />
      </Screen>
    );
  }
  if (comingSoon) {
    return (
      <Screen header={header} maxWidth={480}>
        <Waitlist market={market} />
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false}>
      <Results key={marketId} browse={browse} onChange={change} />
    </Screen>
  );
}
