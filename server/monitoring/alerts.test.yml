# Run with `promtool test rules monitoring/alerts.test.yml`. Time starts at 0.
rule_files:
  - alerts.yml
evaluation_interval: 10m

tests:
  - name: a stopped scheduler alerts
    interval: 5m
    input_series:
      - series: up{job="placard-scheduler"}
        values: 1 0x6
    alert_rule_test:
      - alertname: PlacardSchedulerDown
        eval_time: 30m
        exp_alerts:
          - exp_labels: { severity: critical }
            exp_annotations:
              summary: No scheduler answers, so no source is refreshed.

  - name: a failure that the retry resolves does not alert
    interval: 5m
    input_series:
      - series: placard_ingestion_partition_failed{source="nyc", partition="nyc"}
        values: 1x25 0x25
      - series: placard_ingestion_partition_failed{source="boston", partition="boston"}
        values: 1x50
    alert_rule_test:
      - alertname: PlacardPartitionFailing
        eval_time: 4h
        exp_alerts:
          - exp_labels: { severity: warning, source: boston, partition: boston }
            exp_annotations:
              summary: boston keeps failing. The scheduler log names the cause.

  - name: a source is overdue a day after its scheduled time
    interval: 5m
    input_series:
      - series: placard_ingestion_due_timestamp_seconds{source="nyc"}
        values: 3600x400
    alert_rule_test:
      - alertname: PlacardSourceOverdue
        eval_time: 24h
      - alertname: PlacardSourceOverdue
        eval_time: 27h
        exp_alerts:
          - exp_labels: { severity: critical, source: nyc }
            exp_annotations:
              summary: nyc has no successful run a day after its scheduled time.

  - name: thirty days without an inspection stall a daily feed but not a quarterly one
    interval: 5m
    input_series:
      - series: placard_ingestion_newest_inspection_timestamp_seconds{source="nyc", partition="nyc"}
        values: -2592000x30
      - series: placard_ingestion_newest_inspection_timestamp_seconds{source="los-angeles", partition="los-angeles"}
        values: -2592000x30
    alert_rule_test:
      - alertname: PlacardFeedStalled
        eval_time: 2h
        exp_alerts:
          - exp_labels: { severity: warning, source: nyc, partition: nyc }
            exp_annotations:
              summary: nyc has stopped publishing new inspections.

  - name: one unknown grade alerts, and other faults alert by their share
    interval: 5m
    input_series:
      - series: placard_ingestion_places{source="nyc", partition="nyc"}
        values: 1000x3
      - series: placard_ingestion_unknown_values{source="nyc", partition="nyc", field="grade"}
        values: 1x3
      - series: placard_ingestion_unknown_values{source="nyc", partition="nyc", field="action"}
        values: 1x3
      - series: placard_ingestion_unknown_values{source="nyc", partition="nyc", field="boro"}
        values: 20x3
      - series: placard_ingestion_last_load_records{source="nyc", partition="nyc", outcome="rejected"}
        values: 60x3
    alert_rule_test:
      - alertname: PlacardUnknownGrades
        eval_time: 10m
        exp_alerts:
          - exp_labels: { severity: warning, source: nyc, partition: nyc }
            exp_annotations:
              summary: nyc publishes a grade that no rule maps, so its places are unrated.
      - alertname: PlacardUnknownValues
        eval_time: 10m
        exp_alerts:
          - exp_labels: { severity: warning, source: nyc, partition: nyc, field: boro }
            exp_annotations:
              summary: nyc publishes unmapped values of boro.
      - alertname: PlacardRowsRejected
        eval_time: 10m
        exp_alerts:
          - exp_labels: { severity: warning, source: nyc, partition: nyc }
            exp_annotations:
              summary: nyc rejected more than 5 rows per 100 places.
