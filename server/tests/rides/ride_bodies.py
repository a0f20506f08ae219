OPTIONAL_FIELDS = {
    "route_option_id": "r1",
    "elapsed_seconds": 2500,
    "is_weight_assumed": True,
    "segment_start_indices": [0, 2],
    "time_offsets_s": [0, 1.5, 2400],
    "distance_offsets_m": [0, 7.25, 12_000],
    "moving_offsets_s": [0, 1.5, 2400],
}


def create_track(point_count):
    coordinates = [[round(151 + index / 1e6, 6), -33.873012] for index in range(point_count)]
    return {"type": "LineString", "coordinates": coordinates}


def create_ride_body(**overrides):
    """Return a `PUT /rides/{ride_id}` body with the required fields."""
    return {
        "title": "Morning ride",
        "started_at": "2027-01-04T07:00:00.000Z",
        "ended_at": "2027-01-04T07:40:00.000Z",
        "moving_seconds": 2400,
        "distance_m": 12_000,
        "avg_speed_kmh": 18.0,
        "kcal": 317,
        "co2_saved_g": 2040,
        "track": create_track(3),
        "updated_at": "2027-01-04T08:00:00.500Z",
    } | overrides
