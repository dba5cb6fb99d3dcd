from medivi_dev.seed.timeline import SeedData, SeedEvent


def list_events(data: SeedData) -> list[SeedEvent]:
    return []
