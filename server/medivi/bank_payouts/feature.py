from medivi.feature import Feature

FEATURE = Feature()
