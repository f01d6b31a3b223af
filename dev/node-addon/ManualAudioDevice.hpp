#pragma once

#include <optional>
#include <span>

#include "transport/AudioDevice.hpp"

namespace pitchloom::node {

// An audio device whose callback runs when JavaScript calls processAudio(). The static functions
// address the running device that started last. Thread-safe.
class ManualAudioDevice final : public AudioDevice {
 public:
  ~ManualAudioDevice() override { stop(); }

  void start(const DeviceRequest& request, DeviceCallback& callback) override;
  void stop() override;
  DeviceLatency getLatency() override;

  static std::optional<DeviceRequest> getRequest();
  // `input` is mono and is padded with silence. `stereoOutput` is untouched without a device.
  static void processAudio(std::span<const float> input, std::span<float> stereoOutput);
  static void setLatency(const DeviceLatency& latency);

 private:
  DeviceRequest request_;
  DeviceCallback* callback_ = nullptr;
};

}  // namespace pitchloom::node
