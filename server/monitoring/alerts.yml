# Prometheus alert rules for `placard schedule`, scraped as job "placard-scheduler".
# `max by` merges the equal series of several schedulers.
groups:
  - name: placard-ingestion
    rules:
      - alert: PlacardSchedulerDown
        expr: absent(up{job="placard-scheduler"} == 1)
        for: 10m
        labels:
          severity: critical
        annotations:
          summary: No scheduler answers, so no source is refreshed.

      - alert: PlacardDatabaseUnavailable
        expr: max(placard_ingestion_database_up) == 0
        for: 10m
        labels:
          severity: critical
        annotations:
          summary: The scheduler cannot read the database.

      - alert: PlacardPartitionFailing
        # Outlasts the first retry, which comes two hours after a failure.
        expr: max by (source, partition) (placard_ingestion_partition_failed) == 1
        for: 3h
        labels:
          severity: warning
        annotations:
          summary: '{{ $labels.partition }} keeps failing. The scheduler log names the cause.'

      - alert: PlacardSourceOverdue
        expr: time() - max by (source) (placard_ingestion_due_timestamp_seconds) > 24 * 3600
        for: 1h
        labels:
          severity: critical
        annotations:
          summary: '{{ $labels.source }} has no successful run a day after its scheduled time.'

      - alert: PlacardFeedStalled
        # Austin runs up to two months behind, Los Angeles publishes quarterly, and a small UK
        # authority can go weeks without a new rating.
        expr: |
          max by (source, partition) (
            (time() - placard_ingestion_newest_inspection_timestamp_seconds{source="los-angeles"} > 120 * 86400)
            or (time() - placard_ingestion_newest_inspection_timestamp_seconds{source="austin"} > 75 * 86400)
            or (time() - placard_ingestion_newest_inspection_timestamp_seconds{source="fsa"} > 60 * 86400)
            or (time() - placard_ingestion_newest_inspection_timestamp_seconds{source!~"los-angeles|austin|fsa"} > 21 * 86400)
          )
        for: 1h
        labels:
          severity: warning
        annotations:
          summary: '{{ $labels.partition }} has stopped publishing new inspections.'

      - alert: PlacardUnknownGrades
        expr: max by (source, partition) (placard_ingestion_unknown_values{field="grade"}) > 0
        labels:
          severity: warning
        annotations:
          summary: '{{ $labels.partition }} publishes a grade that no rule maps, so its places are unrated.'

      - alert: PlacardUnknownValues
        expr: |
          max by (source, partition, field) (
            placard_ingestion_unknown_values{field!="grade"} / ignoring (field) group_left placard_ingestion_places
          ) > 0.01
        labels:
          severity: warning
        annotations:
          summary: '{{ $labels.partition }} publishes unmapped values of {{ $labels.field }}.'

      - alert: PlacardRowsRejected
        expr: |
          max by (source, partition) (
            placard_ingestion_last_load_records{outcome="rejected"} / ignoring (outcome) placard_ingestion_places
          ) > 0.05
        labels:
          severity: warning
        annotations:
          summary: '{{ $labels.partition }} rejected more than 5 rows per 100 places.'
